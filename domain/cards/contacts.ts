import { spellingKey } from '../fold';
import { dialUri } from '../phone';
import { CARD_LIMITS, type CardContact } from '../records/card';
import { contactRow, isBlankContact, type ContactRow } from './form';

const contactKey = ({ name, phone }: CardContact) => `${spellingKey(name)} ${dialUri(phone)}`;

/** The contacts of the family's other cards that the form lacks, each once. */
export function contactsToOffer(known: CardContact[], rows: ContactRow[]): CardContact[] {
  if (rows.filter((row) => !isBlankContact(row)).length >= CARD_LIMITS.contacts) return [];
  const seen = new Set(rows.map(contactKey));
  return known.filter((contact) => !seen.has(contactKey(contact)) && seen.add(contactKey(contact)));
}

export const withContact = (rows: ContactRow[], contact: CardContact): ContactRow[] => [
  ...rows.filter((row) => !isBlankContact(row)),
  contactRow(contact),
];
