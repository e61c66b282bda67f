// PLACEHOLDER
function MessageThread(_props: { patientId: string; isReadOnly?: boolean }): null {
  return null;
}

export { MessageThread };
