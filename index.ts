import '@/shell/launch';
