// Package prefetch computes the next results of a sequence while the caller uses the current one.
package prefetch

import (
	"iter"
	"sync"
)

// Map yields the result of convert for each input, in order. It converts up to lookaheadCount
// further inputs concurrently, and waits for them when the caller stops early.
func Map[Input, Result any](inputs iter.Seq[Input], lookaheadCount int, convert func(Input) Result) iter.Seq[Result] {
	return func(yield func(Result) bool) {
		var workers sync.WaitGroup
		defer workers.Wait()
		var pending []chan Result
		for input := range inputs {
			result := make(chan Result, 1)
			workers.Go(func() { result <- convert(input) })
			pending = append(pending, result)
			if len(pending) > lookaheadCount {
				if !yield(<-pending[0]) {
					return
				}
				pending = pending[1:]
			}
		}
		for _, result := range pending {
			if !yield(<-result) {
				return
			}
		}
	}
}
