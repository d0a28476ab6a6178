export interface ImportTables {
    importedPdfs: { folder: string; filedAs: string; stamp: string; sha256: string };
}
