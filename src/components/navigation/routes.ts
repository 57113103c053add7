import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

// Parameters are plain text, since any of them can arrive from a link. Each screen checks its own.

/** The screens behind the tab bar. A tab has one or more of them as its sections. */
export type SectionParams = {
  Day: { day?: string } | undefined;
  Week: { day?: string } | undefined;
  Shopping: undefined;
  Pantry: undefined;
  Products: undefined;
  Recipes: undefined;
  History: undefined;
  Trends: undefined;
  Settings: undefined;
};

/** A screen that opens the product form with `returnTo` is handed the saved product's id. */
interface ReceivesProduct {
  savedProductId?: string;
}

/** The screens that open above the tabs. */
export type StackParams = {
  Tabs: NavigatorScreenParams<SectionParams> | undefined;
  AddEntry: ({ day?: string; meal?: string; tab?: string } & ReceivesProduct) | undefined;
  NewProduct: { name?: string; barcode?: string; scanned?: string; returnTo?: string } | undefined;
  EditProduct: { id: string };
  Prices: { id: string };
  NewRecipe: ReceivesProduct | undefined;
  Recipe: { id: string };
  EditRecipe: { id: string } & ReceivesProduct;
  FillPlan: { from: string; to: string };
  Trip: ({ id?: string } & ReceivesProduct) | undefined;
  Trips: undefined;
  ShopScan: ReceivesProduct | undefined;
  MissingFigures: { from: string; to: string; lacking: string };
  Data: undefined;
  Widgets: undefined;
  Privacy: undefined;
  About: undefined;
};

export type Navigation = NativeStackNavigationProp<StackParams>;

export interface ScreenProps<Name extends keyof (StackParams & SectionParams)> {
  readonly route: RouteProp<StackParams & SectionParams, Name>;
}
