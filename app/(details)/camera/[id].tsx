export { CameraScreen as default } from '@/features/road/CameraScreen';
