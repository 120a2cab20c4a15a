import { orgSettings as schema } from '../schemas/orgSettings.js';

/** What an admin decides for the whole organization. There is one record, with the organization's id. */
export const orgSettings = {
  schema,
  writer: 'admin',
  single: true,
  icon: 'options-outline',
  facts: ({ grid, shareDocuments = true }, { t }) => ({
    grid: grid?.name ?? t('orgSettings.noGrid'),
    shareDocuments: t(shareDocuments ? 'orgSettings.allowed' : 'orgSettings.notAllowed'),
  }),
};

/** The settings in the collection's `records`, with a default for each that was never chosen. */
export const settingsIn = ([record]) => ({ ...schema.parse({}), ...record });
