import { buildMap, MAP_OUTPUT_DIRECTORY } from './buildMap';

await buildMap();
console.log(`Built the map in ${MAP_OUTPUT_DIRECTORY}`);
