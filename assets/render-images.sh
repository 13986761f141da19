#!/usr/bin/env bash
# Renders images/*.png from logo.svg. Needs Chromium (PATH or CHROMIUM_PATH) and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")"
temporary_directory=$(mktemp -d)
trap 'rm -rf "$temporary_directory"' EXIT

render_image() {
	local name=$1 size=$2 scale=$3 page_color=$4 fold_color=$5 background=$6
	local format=PNG32
	# The App Store rejects an icon that has an alpha channel.
	[ "$background" = transparent ] || format=PNG24

	cat >"$temporary_directory/logo.html" <<-HTML
		<body style="margin: 0; overflow: hidden; background: $background">
		<div style="width: 1024px; height: 1024px; scale: $scale;
			--page-color: $page_color; --fold-color: $fold_color">$(cat logo.svg)</div>
	HTML
	"${CHROMIUM_PATH:-chromium}" --headless --no-sandbox --default-background-color=00000000 \
		--user-data-dir="$temporary_directory/profile" --window-size=1024,1400 \
		--screenshot="$temporary_directory/logo.png" "file://$temporary_directory/logo.html"
	convert "$temporary_directory/logo.png" -crop 1024x1024+0+0 +repage -resize "${size}x${size}" \
		-strip -quality 90 "$format:images/$name.png"
}

render_image icon 1024 1.06 '#FBF8F1' '#E9C46A' '#6B4428'
render_image icon-dark 1024 1.06 '#F3EDE2' '#E9C46A' '#082B4D'
render_image adaptive-foreground 432 0.7 '#FBF8F1' '#E9C46A' transparent
render_image adaptive-monochrome 432 0.7 white white transparent
render_image notification 96 1.45 white white transparent
render_image splash-light 800 1 '#6B4428' '#E9C46A' transparent
render_image splash-dark 800 1 '#F3EDE2' '#E9C46A' transparent
