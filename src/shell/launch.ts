// On loading, it tells Android how to draw the widgets while the app is closed.
import '@/platform/widgets';
import './register';
