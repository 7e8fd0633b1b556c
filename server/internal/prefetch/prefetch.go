// Package prefetch overlaps the production of a sequence with its consumption.
package prefetch

import (
	"iter"
	"sync"
)

// Iterate yields the items of source, which runs on another goroutine with a buffer of bufferSize
// items. source must not reuse an item, and has returned when the iteration ends.
func Iterate[T any](source iter.Seq[T], bufferSize int) iter.Seq[T] {
	return func(yield func(T) bool) {
		items, stopped := make(chan T, bufferSize), make(chan struct{})
		var producer sync.WaitGroup
		defer producer.Wait()
		defer close(stopped)
		producer.Go(func() {
			defer close(items)
			for item := range source {
				select {
				case items <- item:
				case <-stopped:
					return
				}
			}
		})
		for item := range items {
			if !yield(item) {
				return
			}
		}
	}
}
