<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
	<cloud-backup>
		<exclude domain="root" path="." />
		<exclude domain="file" path="." />
		<exclude domain="database" path="." />
		<exclude domain="sharedpref" path="." />
		<exclude domain="external" path="." />
		<exclude domain="device_root" path="." />
		<exclude domain="device_file" path="." />
		<exclude domain="device_database" path="." />
		<exclude domain="device_sharedpref" path="." />
	</cloud-backup>
	<!-- An include rule excludes everything else. RKStorage is AsyncStorage's database. -->
	<device-transfer>
		<include domain="database" path="RKStorage" />
	</device-transfer>
</data-extraction-rules>
