export interface SchoolSheetProps {
  organizationId: string;
  onClose: () => void;
}
