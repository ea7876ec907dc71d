import type { Property } from '@/lib/api/types';

const BASIC_ITEMS = ['Walls and ceiling', 'Floor', 'Doors and windows', 'Lights and sockets'];

const ITEMS_BY_ROOM = new Map([
  ['Bedroom', [...BASIC_ITEMS, 'Cupboards']],
  ['Bathroom', ['Walls and ceiling', 'Floor', 'Bath and shower', 'Basin and taps', 'Toilet']],
  ['Lounge', [...BASIC_ITEMS, 'Curtains and blinds']],
  ['Dining room', BASIC_ITEMS],
  [
    'Kitchen',
    [
      'Walls and ceiling',
      'Oven and hob',
      'Cupboards',
      'Sink and taps',
      'Floor',
      'Lights and sockets',
    ],
  ],
  ['Garage', ['Door and remote', 'Walls and ceiling', 'Floor']],
  ['Outside', ['Garden', 'Fences and gates', 'Roof and gutters', 'Paths and driveway']],
  ['Entrance', ['Frontage and signage', 'Doors and locks', 'Alarm']],
  ['Main area', [...BASIC_ITEMS, 'Heating and cooling']],
  ['Keys and meters', ['Keys and remotes', 'Electricity meter', 'Water meter', 'Smoke alarms']],
]);

export const SUGGESTED_ROOMS = [...ITEMS_BY_ROOM.keys()];

export const DEFAULT_ROOMS: Record<Property['type'], string[]> = {
  house: ['Lounge', 'Kitchen', 'Bathroom', 'Bedroom 1', 'Bedroom 2', 'Outside', 'Keys and meters'],
  flat: ['Lounge', 'Kitchen', 'Bathroom', 'Bedroom 1', 'Keys and meters'],
  commercial: ['Entrance', 'Main area', 'Bathroom', 'Keys and meters'],
  land: ['Outside'],
  other: ['Main area', 'Keys and meters'],
};

/** "Main bedroom" and "Bedroom 3" both get a bedroom's items. */
export function listDefaultItems(roomName: string): string[] {
  const match = [...ITEMS_BY_ROOM].find(([name]) =>
    roomName.toLowerCase().includes(name.toLowerCase()),
  );
  return match?.[1] ?? BASIC_ITEMS;
}
