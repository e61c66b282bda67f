import { useState, type ReactElement, type ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { SearchField } from "@/components/ui/SearchField";
import { searchByName } from "@/utils/name-search";

type SearchableChoicesProps<Choice> = {
  choices: Choice[];
  getName: (choice: Choice) => string;
  placeholder: string;
  noMatchesMessage: string;
  children: (matches: Choice[]) => ReactNode;
};

const MIN_SEARCHABLE_COUNT = 6;

/** The choices of a picker sheet, under a search field when there are too many to scan. */
function SearchableChoices<Choice>({
  choices,
  getName,
  placeholder,
  noMatchesMessage,
  children,
}: SearchableChoicesProps<Choice>): ReactElement {
  const [query, setQuery] = useState("");
  const matches = searchByName(choices, query, getName);

  return (
    <>
      {choices.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={placeholder}
        />
      )}
      {matches.length > 0 ?
        children(matches)
      : <AppText color="textMuted" align="center">
          {noMatchesMessage}
        </AppText>
      }
    </>
  );
}

export { SearchableChoices };
