import {
  createContext,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useState,
} from "react";
import { View } from "react-native";

const SetSheetsContext = createContext(null);

/** Renders sheets beside `children` as the library does. Its own mock renders them in place. */
function BottomSheetModalProvider({ children }) {
  const [sheets, setSheets] = useState({});

  return (
    <SetSheetsContext value={setSheets}>
      {children}
      {Object.entries(sheets).map(([id, content]) => (
        <View key={id}>{content}</View>
      ))}
    </SetSheetsContext>
  );
}

function BottomSheetModal({ ref, children }) {
  const setSheets = use(SetSheetsContext);
  const id = useId();

  useImperativeHandle(ref, () => ({ present() {}, dismiss() {} }));
  useEffect(() => {
    setSheets((sheets) => ({ ...sheets, [id]: children }));
    return () => setSheets((sheets) => ({ ...sheets, [id]: null }));
  }, [setSheets, id, children]);

  return null;
}

export { BottomSheetModal, BottomSheetModalProvider };
