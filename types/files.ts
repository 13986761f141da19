export interface TextFile {
	fileName: string;
	mimeType: string;
	text: string;
}
