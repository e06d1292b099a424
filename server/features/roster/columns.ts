import { searchKey } from '@concierge/rules';

/** The headings of each column, in lower case without accents. When a file has two for one column, the earlier wins. */
const headings = {
  block: 'bloco|torre|quadra|predio|edificio|block|tower|building',
  unit: 'unidade|apartamento|apto|apt|ap|casa|lote|sala|unit|apartment|flat|bloco apto|bloco apartamento|unit label',
  name: 'nome|nome completo|morador|moradora|moradores|nome morador|residente|condomino|name|full name|resident|resident name',
  document: 'cpf|cpf cnpj|documento|doc|cpf rg|rg cpf|rg|cpf morador|document',
  email: 'email|e mail|email morador|e mail morador|email address|e mail address',
  phone: 'celular|whatsapp|telefone celular|cel|mobile|telefone|fone|tel|phone',
  moved_in_on:
    'data entrada|entrada|data mudanca|mudanca|mudou|morador desde|mora desde|desde|data inicio|moved in|moved in on|move in|move in date|moved in date',
  serial:
    'controle|controles|controle remoto|serial|serie|serial controle|serie controle|remote|remotes|remote serial|remote control',
  label: 'nome controle|apelido controle|descricao controle|rotulo|remote label|remote name|label',
};

export type ColumnName = keyof typeof headings;

/** `Nº do Apto.` and `apto` are one heading. */
export const headingKey = (heading: string) =>
  searchKey(heading.replace(/[º°]/g, ' '))
    .split(/[^a-z0-9]+/)
    .filter((word) => !/^(|a|de|do|da|em|n|no|num|numero|number)$/.test(word))
    .join(' ');

/** For each column, the positions in a header row that hold it, the preferred one first. */
export function findColumns(header: string[]): Record<ColumnName, number[]> {
  const keys = header.map(headingKey);
  const positions = (names: string) =>
    names.split('|').flatMap((name) => keys.flatMap((key, position) => (key === name ? position : [])));
  return Object.fromEntries(
    Object.entries(headings).map(([column, names]) => [column, positions(names)]),
  ) as Record<ColumnName, number[]>;
}
