export type MessageSheetName = 'recipient' | 'sender' | 'language' | 'payment' | 'call' | 'promise';
