export interface Question {
  title: string;
  body?: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** The label of the button that does not; "Cancel" by default. */
  dismiss?: string;
  destructive?: boolean;
}
