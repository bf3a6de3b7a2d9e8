import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './routes/account';
import type { AnalysisRoutes } from './routes/analysis';
import type { CircuitsRoutes } from './routes/circuits';
import type { GarageRoutes } from './routes/garage';
import type { ImportRoutes } from './routes/import';
import type { OverviewRoutes } from './routes/overview';
import type { SessionRoutes } from './routes/session';
import type { TeamRoutes } from './routes/team';

export type TabRoutes = {
  Home: undefined;
  Sessions: undefined;
  Garage: undefined;
  Circuits: undefined;
  Team: undefined;
  Settings: undefined;
};

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> } & AccountRoutes &
  TeamRoutes &
  ImportRoutes &
  SessionRoutes &
  AnalysisRoutes &
  GarageRoutes &
  CircuitsRoutes &
  OverviewRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

// Types every `useNavigation()`.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
