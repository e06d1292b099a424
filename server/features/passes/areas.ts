import { mainEntrance, searchKey } from '@concierge/rules';

export interface Area {
  id: string | null;
  name: string;
}

export const entrance: Area = { id: null, name: mainEntrance };

/** Whether the text is the area's id, or its name in any case, with or without accents. */
export const isNamed = ({ id, name }: Area, text: string) => [id, searchKey(name)].includes(searchKey(text));
