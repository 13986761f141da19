export interface TextFile {
	fileName: string;
	mimeType: string;
	text: string;
}

export interface PdfFile {
	fileName: string;
	html: string;
}
