import type {ComponentType} from 'react';
import type {Routes, ScreenProps} from '~/types/routes';
import {lazy} from '~/utils/lazy-screen';

type Screens = {[Name in keyof Routes]?: ComponentType<ScreenProps<Name>>};

/** One of these is at the bottom of the stack, and draws its own header. */
export const FIRST_SCREENS = {
  SignIn: lazy(() => import('~/screens/SignIn/SignIn')),
  EnterCode: lazy(() => import('~/screens/SignIn/EnterCode')),
  Onboarding: lazy(() => import('~/screens/Onboarding/Onboarding')),
  Home: lazy(() => import('~/screens/Home/Home')),
} satisfies Screens;

export const INNER_SCREENS = {
  TableDetail: lazy(() => import('~/screens/Table/TableDetail')),
  Checkout: lazy(() => import('~/screens/Payments/Checkout')),
  PaymentHistory: lazy(() => import('~/screens/Payments/PaymentHistory')),
  ReportProblem: lazy(() => import('~/screens/Disputes/ReportProblem')),
  DisputeCase: lazy(() => import('~/screens/Disputes/DisputeCase')),
  TableForm: lazy(() => import('~/screens/TableForm/TableForm')),
  ManageTable: lazy(() => import('~/screens/Gm/ManageTable')),
  ManageSession: lazy(() => import('~/screens/Gm/ManageSession')),
  AddSessions: lazy(() => import('~/screens/TableForm/AddSessions')),
  MoveSession: lazy(() => import('~/screens/TableForm/MoveSession')),
  Chat: lazy(() => import('~/screens/Chat/Chat')),
  Inbox: lazy(() => import('~/screens/Notices/Inbox')),
  CalendarFeed: lazy(() => import('~/screens/Notices/CalendarFeed')),
  SavedAlerts: lazy(() => import('~/screens/Alerts/SavedAlerts')),
  PayoutDestination: lazy(() => import('~/screens/Payouts/PayoutDestination')),
  Statement: lazy(() => import('~/screens/Payouts/Statement')),
  EditProfile: lazy(() => import('~/screens/Profile/EditProfile')),
  ProfileCard: lazy(() => import('~/screens/Profile/ProfileCard')),
  PersonProfile: lazy(() => import('~/screens/Trust/PersonProfile')),
  Questions: lazy(() => import('~/screens/Trust/Questions')),
  RateGm: lazy(() => import('~/screens/Trust/RateGm')),
  FileReport: lazy(() => import('~/screens/Trust/FileReport')),
  BlockedPeople: lazy(() => import('~/screens/Trust/BlockedPeople')),
  Settings: lazy(() => import('~/screens/Settings/Settings')),
  DeleteAccount: lazy(() => import('~/screens/Settings/DeleteAccount')),
} satisfies Screens;
