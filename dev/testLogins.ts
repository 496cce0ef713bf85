/** The members of the seeded demo company. */
export const TEST_LOGINS = {
  manager: { label: 'Sam (manager)', email: 'sam@bluebonnet.example' },
  rep: { label: 'Jordan (rep)', email: 'jordan@bluebonnet.example' },
  otherRep: { label: 'Elena (rep)', email: 'elena@bluebonnet.example' },
};
