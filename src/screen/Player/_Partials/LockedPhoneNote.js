export default function LockedPhoneNote() {
  return null;
}
