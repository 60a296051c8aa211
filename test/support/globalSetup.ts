import { build } from 'vite';
import { createBuildConfig } from '../../dev/server/viteConfig';
import { buildMap } from '../../mobile/map/build/buildMap';

export default async function buildBrowserApp() {
  await buildMap();
  await build(createBuildConfig('production'));
}
