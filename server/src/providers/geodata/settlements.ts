import type { LonLat } from '@vencejo/core';
import { parse } from 'csv-parse/sync';
import { readGeodataFile } from './readGeodataFile';

export interface Settlement {
  name: string;
  alternativeNames: string[];
  isDistrict: boolean;
  /** The INE code. Its first two digits are the province's. */
  municipalityCode: string;
  /** 0 when unknown. */
  population: number;
  position: LonLat;
}

type Column = 'name' | 'alternatives' | 'feature' | 'ine' | 'population' | 'lat' | 'lon';

export async function loadSettlements(geodataDirectory: string): Promise<Settlement[]> {
  const text = await readGeodataFile(geodataDirectory, 'places.tsv.gz');
  const rows = parse<Record<Column, string>>(text, {
    columns: true,
    delimiter: '\t',
    quote: false,
  });
  return rows.map(row => ({
    name: row.name,
    alternativeNames: row.alternatives.split('|').filter(Boolean),
    isDistrict: row.feature === 'PPLX',
    municipalityCode: row.ine,
    population: Number(row.population),
    position: [Number(row.lon), Number(row.lat)],
  }));
}
