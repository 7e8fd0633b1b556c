import type { AnnouncementKind, Channel, MessageTexts } from '../../services/api';

export const KINDS: AnnouncementKind[] = ['announcement', 'moved', 'cancelled'];

export const CHANNELS: Channel[] = ['email', 'sms'];

export const CHANNEL_ICONS = { email: 'email-outline', sms: 'message-text-outline' } as const;

/** The texts that each channel sends, in the order of the form. */
export const FIELDS_BY_CHANNEL: Record<Channel, (keyof MessageTexts)[]> = {
  email: ['emailSubject', 'emailBody'],
  sms: ['smsBody'],
};

/** Identifies one template. */
export interface TemplateKey {
  kind: AnnouncementKind;
  channel: Channel;
}
