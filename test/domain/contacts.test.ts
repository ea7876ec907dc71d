import {
  buildCallUrl,
  buildMailUrl,
  contactFormSchema,
  getInitials,
} from '@/domain/contacts/contacts';

const VALUES = { name: 'City Plumbing', role: '', phone: '', email: '', propertyId: '' };

it.each([
  ['011 555 0102', 'tel:0115550102'],
  ['(212) 555-0102', 'tel:2125550102'],
  ['+44 (0)20 7946 0102', 'tel:+442079460102'],
  ['\u202A+1\u00A0212\u2011555\u20110102\u202C', 'tel:+12125550102'],
  ['212.555.0102 ext. 12', 'tel:2125550102,12'],
])('dials %s as %s', (text, expected) => {
  expect(buildCallUrl(text)).toBe(expected);
});

it.each(['', 'ask the agent', '011 555 0102 / 011 555 0103', '*120*1#'])(
  'does not dial %j',
  (text) => {
    expect(buildCallUrl(text)).toBeNull();
  },
);

it('keeps every character of an address in the recipient', () => {
  expect(buildMailUrl('rent?bcc=x@example.com')).toBe('mailto:rent%3Fbcc%3Dx@example.com');
});

it('removes invisible marks from a pasted address', () => {
  expect(contactFormSchema.parse({ ...VALUES, email: '\u200Erent@example.com ' }).email).toBe(
    'rent@example.com',
  );
});

it.each(['rent', 'rent@example', 'a@example.com, b@example.com'])(
  'refuses the address %s',
  (email) => {
    expect(contactFormSchema.safeParse({ ...VALUES, email }).success).toBe(false);
  },
);

it('skips an ampersand in initials', () => {
  expect(getInitials('Pipes & drains')).toBe('PD');
});
