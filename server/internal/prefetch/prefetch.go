// Package prefetch computes the next results of a sequence while the caller uses the current one.
package prefetch

import (
	"iter"
	"slices"
	"sync"
)

// Map yields the result of convert for each input, in order. It converts up to lookaheadCount
// further inputs concurrently, and waits for them when the caller stops early. A panic in convert
// is raised on the caller's goroutine.
func Map[Input, Result any](inputs iter.Seq[Input], lookaheadCount int, convert func(Input) Result) iter.Seq[Result] {
	return func(yield func(Result) bool) {
		var workers sync.WaitGroup
		defer workers.Wait()
		var pending []func() Result
		for input := range inputs {
			// Every call of getResult waits for the first, and repeats its result or its panic.
			getResult := sync.OnceValue(func() Result { return convert(input) })
			workers.Go(func() {
				defer func() { _ = recover() }()
				getResult()
			})
			pending = append(pending, getResult)
			if len(pending) > lookaheadCount {
				if !yield(pending[0]()) {
					return
				}
				pending = slices.Delete(pending, 0, 1)
			}
		}
		for _, getResult := range pending {
			if !yield(getResult()) {
				return
			}
		}
	}
}
