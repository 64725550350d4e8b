/** 80 characters, the longest name that the server accepts. */
export const LONG_NAME =
  'Juniper Kitchen, Bakery & Neighborhood Catering Company of Northern California L';
