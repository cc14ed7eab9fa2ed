import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { MineScreen } from '../screens/Mine/MineScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { ReviewSessionScreen } from '../screens/Review/ReviewSessionScreen';
import { TasksScreen } from '../screens/Tasks/TasksScreen';
import type {
  MineStackParams,
  ReviewStackParams,
  TasksStackParams,
} from './routes';
import { useStackOptions } from './useStackOptions';

const ReviewStack = createNativeStackNavigator<ReviewStackParams>();
const TasksStack = createNativeStackNavigator<TasksStackParams>();
const MineStack = createNativeStackNavigator<MineStackParams>();

export const ReviewNavigator = () => (
  <ReviewStack.Navigator screenOptions={useStackOptions()}>
    <ReviewStack.Screen name="Review" component={ReviewScreen} />
    <ReviewStack.Screen name="ReviewSession" component={ReviewSessionScreen} />
  </ReviewStack.Navigator>
);

export const TasksNavigator = () => (
  <TasksStack.Navigator screenOptions={useStackOptions()}>
    <TasksStack.Screen name="Tasks" component={TasksScreen} />
  </TasksStack.Navigator>
);

export const MineNavigator = () => (
  <MineStack.Navigator screenOptions={useStackOptions()}>
    <MineStack.Screen name="Mine" component={MineScreen} />
  </MineStack.Navigator>
);
