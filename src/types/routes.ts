import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type Segment =
  'Discover' | 'TableMap' | 'MyTables' | 'GmTables' | 'Payouts';

export type Routes = {
  SignIn: undefined;
  EnterCode: undefined;
  Onboarding: undefined;
  /** A segment of the other role also switches the role. */
  Home: {segment?: Segment} | undefined;
  TableDetail: {tableId: string};
  Checkout: {tableId: string; sessionId?: string};
  PaymentHistory: undefined;
  ReportProblem: {sessionId: string; paymentId?: string};
  DisputeCase: {paymentId: string};
  TableForm: {tableId?: string; copyOfId?: string} | undefined;
  ManageTable: {tableId: string};
  ManageSession: {tableId: string; sessionId: string};
  AddSessions: {tableId: string};
  MoveSession: {tableId: string; sessionId: string};
  Chat: {tableId: string};
  Inbox: undefined;
  CalendarFeed: undefined;
  SavedAlerts: undefined;
  PayoutDestination: undefined;
  Statement: undefined;
  EditProfile: undefined;
  ProfileCard: undefined;
  PersonProfile: {userId: string};
  Questions: {tableId: string};
  RateGm: {tableId: string};
  FileReport: {
    subject: 'user' | 'table' | 'message' | 'review' | 'question';
    subjectId: string;
  };
  BlockedPeople: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** For `useNavigation<Navigation>()`, where `push`, `replace` or `popTo` is needed. */
export type Navigation = NativeStackNavigationProp<Routes>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
