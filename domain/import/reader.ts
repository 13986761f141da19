export { readFileTables, readTextTable } from '@/domain/import/columns/table';
export { readFileContents } from '@/domain/import/rows/fileContents';
