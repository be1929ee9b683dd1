import type { Problem } from '../../domain/records/problems';
import rules from './en/rules';
import { t } from './i18n';

export function problemText({ code, limit = 0 }: Omit<Problem, 'path'>): string {
  return t(`rules:${code in rules ? (code as keyof typeof rules) : 'invalid'}`, { limit });
}
