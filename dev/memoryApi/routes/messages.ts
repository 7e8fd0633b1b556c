import type {
  AnnouncementList,
  MessagePreview,
  MessageSettings,
  MessageTexts,
} from '../../../src/services/api';
import { buildList, type Routes } from '../routing';

const texts: MessageTexts = { emailSubject: 'Our visit', emailBody: 'Dear ,', smsBody: 'See you' };
const templates = { announcement: texts, moved: texts, cancelled: texts };

const settings: MessageSettings = {
  announceEmail: true,
  announceSms: false,
  leadDays: 2,
  smsConfigured: false,
  templates,
  defaultTemplates: templates,
};

export const messageRoutes: Routes = {
  'GET /message-settings': (): MessageSettings => settings,
  'PUT /message-settings': ({ body }): MessageSettings => ({ ...settings, ...(body as object) }),
  'POST /message-settings/preview': ({ body }): MessagePreview => ({
    texts: body as MessageTexts,
    unknownPlaceholders: [],
    smsLength: (body as MessageTexts).smsBody.length,
    smsPartCount: 1,
    smsUnicodeCharacters: [],
  }),
  'GET /announcements': (): AnnouncementList => buildList([]),
};
