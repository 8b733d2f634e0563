import { exportApp, main } from './tools';

main(async () => {
  exportApp(['--platform', 'web']);
  console.log('The release web build is in dist/.');
});
