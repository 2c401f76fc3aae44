import type { Classroom, OperationOfType } from '../types';

export function setToolList(classroom: Classroom, { kind, items }: OperationOfType<'set_tool_list'>): Classroom {
  const otherLists = classroom.toolLists.filter((list) => list.kind !== kind);
  return { ...classroom, toolLists: [...otherLists, { kind, items }] };
}
