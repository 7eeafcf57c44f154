import { groupBy } from './group-by';
import { plainText } from './places';

interface Person {
  userId: string;
  displayName: string;
  organisation?: string | null;
}

const ID_ENDING = 4;

/**
 * Each person's name by their id. Namesakes also get their organisation, or else the end of their id,
 * which unlike a running number stays with them when others join or leave.
 */
export function distinctNames(people: readonly Person[]): Map<string, string> {
  const alike = groupBy(people, ({ displayName }) => plainText(displayName).toLowerCase());
  return new Map(
    [...alike.values()].flatMap((namesakes) =>
      namesakes.map(({ userId, displayName, organisation }) => {
        if (namesakes.length === 1) return [userId, displayName] as const;
        const isOwn = namesakes.filter((other) => other.organisation === organisation).length === 1;
        const mark =
          organisation && isOwn ? `(${organisation})` : `#${userId.slice(-ID_ENDING).toUpperCase()}`;
        return [userId, `${displayName} ${mark}`] as const;
      }),
    ),
  );
}
