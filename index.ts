import 'expo-router/entry';

import { refresh } from './background';
import { defineRefreshTask } from './background/task';
import { registerWidgets } from './widgets';

// The system also starts the app with no screen. Then this file runs, and no route does.
defineRefreshTask();
registerWidgets(() => refresh('widget'));
