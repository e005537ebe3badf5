import {
  expressionBuilder,
  sql,
  type DefaultQueryCompiler,
  type QueryCompiler,
  type Expression,
  type FunctionNode,
  type OperationNode,
  type SqlBool,
} from 'kysely';
import { ValueList } from './engine';
import { operand, type Operand } from './expressions';

/**
 * `column in (…)`, for any number of values. `under` adds an equality on the column before it in a key. Written apart,
 * PostgreSQL may read all the rows of that owner, since a plan made once does not know a large owner from a small one.
 */
export const anyOf = (
  column: Operand,
  values: readonly string[],
  under?: [column: string, value: string],
): Expression<SqlBool> =>
  expressionBuilder().fn<SqlBool>('anyOf', [
    operand(column),
    sql.val(new ValueList(values)),
    ...(under ? [sql.ref(under[0]), sql.val(under[1])] : []),
  ]);

type Part = OperationNode | string;

/** How an engine spells `anyOf`. */
export interface ListSpelling {
  alone(column: Part, list: Part): Part[];
  under(column: Part, list: Part, ownerColumn: Part, owner: Part): Part[];
}

/** An engine's compiler, which also knows `anyOf`. */
export function compilerWithLists(Base: typeof DefaultQueryCompiler, spelling: ListSpelling): QueryCompiler {
  return new (class extends Base {
    protected override visitFunction(node: FunctionNode): void {
      const [column, list, ownerColumn, owner] = node.arguments;
      if (node.func !== 'anyOf' || !column || !list) return super.visitFunction(node);
      const parts =
        ownerColumn && owner ? spelling.under(column, list, ownerColumn, owner) : spelling.alone(column, list);
      for (const part of parts) {
        if (typeof part === 'string') this.append(part);
        else this.visitNode(part);
      }
    }
  })();
}
