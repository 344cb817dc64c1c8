// Bundles the browser entry once, for tests and benchmarks that start many hosts.
import {build} from 'vite';
import {createViteConfig} from './viteConfig.js';

await build({
  ...createViteConfig(),
  build: {outDir: process.argv[2], emptyOutDir: true, minify: false},
});
