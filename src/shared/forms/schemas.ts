import { z } from 'zod';
import { parseCents } from '../utils/money';

// Schemas cover only presence and parsing; every other rule is the server's. Messages are reasons.

export const requiredText = z.string().trim().min(1, 'required');

/** An empty input becomes null, which clears the field in a PATCH. */
export const optionalText = z
  .string()
  .trim()
  .transform(text => text || null);

export const requiredInteger = requiredText.regex(/^\d{1,9}$/, 'invalid_integer').transform(Number);

export const optionalInteger = z
  .string()
  .trim()
  .regex(/^\d{0,9}$/, 'invalid_integer')
  .transform(text => (text ? Number(text) : null));

/** Text such as "12,50" becomes cents. */
export const requiredAmount = requiredText.transform(parseCents).pipe(z.number('invalid_amount'));
