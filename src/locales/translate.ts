import { I18n, type TranslateOptions } from 'i18n-js';
import type { Language } from '@/domain/settings';
import { de } from './de';
import { en } from './en';

type PluralForms = { one: string; other: string };

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<typeof en>;

/** `parameters` fill `%{name}` placeholders; `count` also selects the plural form. */
export type Translate = (
  key: TranslationKey,
  parameters?: Record<string, string | number>,
) => string;

/** Replaces in one pass. The library's default also replaces placeholders inside a user's text. */
function interpolate(i18n: I18n, message: string, parameters: TranslateOptions): string {
  return message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(parameters[name] ?? i18n.missingPlaceholder(i18n, placeholder, message, parameters)),
  );
}

function createTranslator(language: Language): Translate {
  const i18n = new I18n({ en, de }, { locale: language });
  i18n.interpolate = interpolate;
  return (key, parameters) => i18n.t(key, parameters);
}

export const TRANSLATORS: Record<Language, Translate> = {
  en: createTranslator('en'),
  de: createTranslator('de'),
};
