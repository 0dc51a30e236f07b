/** The app's storage holds the personal database and one folder that has a subfolder for each install. */
export const PERSONAL_DATABASE_FILE = 'personal.db';
export const PACKS_DIRECTORY = 'packs';

/** Inside an install's folder: the zip as it arrived, and what unzipping made of it. */
export const ZIP_FILE = 'bundle.zip';
export const UNZIPPED_DIRECTORY = 'unzipped';
