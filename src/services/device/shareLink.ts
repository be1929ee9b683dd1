import { Share } from 'react-native';

/** Opens the share sheet. The link goes in the message, since Android ignores `url`. */
export async function shareLink(title: string, link: string): Promise<'offered' | 'copied'> {
  await Share.share({ title, message: `${title}\n${link}` });
  return 'offered';
}
