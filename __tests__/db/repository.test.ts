import { SaveError } from '@/db/repository';

describe('SaveError', () => {
	it.each([
		['database or disk is full (code 13 SQLITE_FULL)', true],
		['database or disk is full (code 13)', true],
		[
			'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "Zu wenig Speicherplatz."',
			true,
		],
		[
			'Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=512 UserInfo={NSUnderlyingError=0x1 {Error Domain=NSPOSIXErrorDomain Code=28}}',
			true,
		],
		['Failed to write value.Error Domain=NSCocoaErrorDomain Code=513', false],
		['disk I/O error (code 10 SQLITE_IOERR)', false],
	])('should classify %j as isStorageFull %s', (message, isStorageFull) => {
		expect(new SaveError(new Error(message)).isStorageFull).toBe(isStorageFull);
	});

	it('should read the array of errors with which multiSet rejects', () => {
		const errors = [new Error('Invalid key'), new Error('database or disk is full (code 13)')];
		expect(new SaveError(errors).isStorageFull).toBe(true);
	});
});
