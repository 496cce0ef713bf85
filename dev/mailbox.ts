export interface MailboxMessage {
  index: number;
  to: string;
  subject: string;
  text: string;
  headers: Record<string, string>;
  attachments: string[];
}

/** Returns the messages for `recipient`, newest first. */
export async function fetchMessages(
  standInsUrl: string,
  recipient: string,
): Promise<MailboxMessage[]> {
  const response = await fetch(
    `${standInsUrl}/mailbox/messages?to=${encodeURIComponent(recipient)}`,
  );
  return response.json();
}

export async function fetchSignInCode(standInsUrl: string, email: string): Promise<string> {
  const messages = await fetchMessages(standInsUrl, email);
  const [code] = messages.flatMap((message) => message.subject.match(/\d{6}/) ?? []);
  if (!code) throw new Error(`The dev mailbox has no sign-in code for email=${email}`);
  return code;
}
