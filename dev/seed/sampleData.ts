import type { CredentialType, EntityInput, FlightArea } from '@vencejo/core';
import type { SAMPLE_ACCOUNTS } from './accounts';

export interface SampleJob {
  title: string;
  purpose: string;
  maxHeightM: number;
  geometry: FlightArea;
}

function createCircle(longitude: number, latitude: number, radiusM: number): FlightArea {
  return { type: 'Point', coordinates: [longitude, latitude], radiusM };
}

export const SAMPLE_JOBS: SampleJob[] = [
  {
    title: 'Viñedo en Belmonte',
    purpose: 'Crop survey',
    maxHeightM: 80,
    geometry: createCircle(-2.75, 39.62, 300),
  },
  {
    title: 'Nave en Paracuellos',
    purpose: 'Roof inspection',
    maxHeightM: 40,
    geometry: createCircle(-3.5135, 40.5052, 100),
  },
  {
    title: 'Planta solar de Tarancón',
    purpose: 'Thermal inspection',
    maxHeightM: 60,
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [-2.962, 40.031],
          [-2.955, 40.032],
          [-2.953, 40.036],
          [-2.96, 40.037],
          [-2.962, 40.031],
        ],
      ],
    },
  },
  {
    title: 'Molinos de Consuegra',
    purpose: 'Tourism video',
    maxHeightM: 100,
    geometry: createCircle(-3.608, 39.451, 400),
  },
  {
    title: 'Obra en Illescas',
    purpose: 'Construction progress',
    maxHeightM: 70,
    geometry: createCircle(-3.82, 40.14, 200),
  },
  {
    title: 'Cantera de Lillo',
    purpose: 'Photogrammetry',
    maxHeightM: 90,
    geometry: createCircle(-3.3206, 39.7501, 250),
  },
  {
    title: 'Embalse de Entrepeñas',
    purpose: 'Practice',
    maxHeightM: 120,
    geometry: createCircle(-2.72, 40.52, 500),
  },
];

const MINI = {
  manufacturer: 'DJI',
  model: 'Mini 4 Pro',
  classMark: 'C0',
  massGrams: 249,
  hasCamera: true,
} as const;
const AIR = {
  manufacturer: 'DJI',
  model: 'Air 3S',
  classMark: 'C1',
  massGrams: 724,
  hasCamera: true,
} as const;
const MAVIC = {
  manufacturer: 'DJI',
  model: 'Mavic 3 Enterprise',
  classMark: 'C2',
  massGrams: 1050,
  hasCamera: true,
} as const;

export interface SampleHistory {
  operatorRegNo: string;
  drones: EntityInput<'drone'>[];
  credentials: { type: CredentialType; daysUntilExpiry: number }[];
  flownCount: number;
  upcomingCount: number;
}

const A1_A3 = { type: 'A1/A3', daysUntilExpiry: 900 } as const;

export const SAMPLE_HISTORIES: Record<keyof typeof SAMPLE_ACCOUNTS, SampleHistory> = {
  free: {
    operatorRegNo: 'ESP4k2m9x7q1w5e3',
    drones: [{ ...MINI, serial: '1581F6Z9C23AB0041172' }],
    credentials: [A1_A3],
    flownCount: 9,
    upcomingCount: 1,
  },
  pro: {
    operatorRegNo: 'ESP8h3t6b2n7d4r1',
    drones: [
      { ...AIR, serial: '1581F895C24BE0073310' },
      { ...MAVIC, serial: '1581F5FHD23CF00D5521' },
      { ...MINI, serial: '1581F6Z9C24DA0098405' },
    ],
    credentials: [A1_A3, { type: 'A2', daysUntilExpiry: 24 }],
    flownCount: 32,
    upcomingCount: 3,
  },
  owner: {
    operatorRegNo: 'ESP2v9c5j8p3s6a7',
    drones: [
      { ...MAVIC, serial: '1581F5FHD24AC00E7784' },
      { ...AIR, serial: '1581F895C25AA0012968' },
    ],
    credentials: [A1_A3, { type: 'STS', daysUntilExpiry: 1200 }],
    flownCount: 18,
    upcomingCount: 1,
  },
  member: {
    operatorRegNo: 'ESP2v9c5j8p3s6a7',
    drones: [{ ...MINI, serial: '1581F6Z9C25BC0056230' }],
    credentials: [A1_A3],
    flownCount: 12,
    upcomingCount: 3,
  },
};
