import {getActiveStyles, toggleStyle} from '../../src/editor/format_commands';
import {createState, runCommand} from '../support/editor_notation';

describe('toggleStyle', () => {
  test.each([
    ['wraps the selection', 'bold', 'a «b» c', 'a **«b»** c'],
    ['keeps spaces outside the markers', 'strike', 'a« b »c', 'a ~~«b»~~ c'],
    ['wraps the word around the caret', 'italic', 'the tr|am', 'the *tr|am*'],
    ['opens an empty pair', 'code', 'a |', 'a `|`'],
    ['closes an empty pair', 'bold', 'a **|**', 'a |'],
    ['adds italic to an empty bold pair', 'italic', '**|**', '***|***'],
    ['unwraps a selected run', 'bold', 'a **«b»** c', 'a «b» c'],
    ['unwraps a run selected with its markers', 'bold', '«**b**»', '«b»'],
    ['unwraps the run around the caret', 'bold', '**tr|am 28**', 'tr|am 28'],
    ['removes one of two styles', 'italic', '***«a»***', '**«a»**'],
    ['steps out at the end of a run', 'bold', '**tram|**', '**tram**|'],
    ['steps out after a trailing space', 'bold', '**tram |**', '**tram** |'],
  ])('%s', (name, style, before, after) =>
    expect(runCommand([before], toggleStyle, style)).toEqual([after]),
  );

  test('declines in code', () => {
    expect(runCommand(['code: «a»'], toggleStyle, 'bold')).toBeNull();
  });
});

test('a style is active inside its run only', () => {
  expect(getActiveStyles(createState(['**a|b**']))).toEqual(['bold']);
  expect(getActiveStyles(createState(['**ab**|']))).toEqual([]);
});
