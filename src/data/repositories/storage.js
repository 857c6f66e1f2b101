import { queryRow } from './records';

export function createStorageRepository(database) {
  return {
    /** Counts records and original files. Derived images are a cache that the system can empty. */
    async getUsedBytes() {
      const sizes = await queryRow(
        database,
        `SELECT
          (SELECT total(byteSize) FROM photos) AS photoBytes,
          (SELECT total(byteSize) FROM saddleModels) AS modelBytes,
          (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS databaseBytes`,
      );
      return { ...sizes, totalBytes: sizes.photoBytes + sizes.modelBytes + sizes.databaseBytes };
    },
  };
}
