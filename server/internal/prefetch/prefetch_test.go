package prefetch_test

import (
	"slices"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/internal/prefetch"
)

var inputs = slices.Values([]int{1, 2, 3, 4, 5})

func TestMap_KeepsTheOrderWhenALaterInputFinishesFirst(t *testing.T) {
	secondFinished := make(chan struct{})

	results := prefetch.Map(inputs, 2, func(input int) int {
		switch input {
		case 1:
			<-secondFinished
		case 2:
			close(secondFinished)
		}
		return input * 10
	})

	assert.Equal(t, []int{10, 20, 30, 40, 50}, slices.Collect(results))
}

func TestMap_ConvertsOnlyTheLookaheadWhenTheCallerStops(t *testing.T) {
	var convertedCount atomic.Int32

	for range prefetch.Map(inputs, 2, func(int) int32 { return convertedCount.Add(1) }) {
		break
	}

	assert.EqualValues(t, 3, convertedCount.Load())
}

func TestMap_RaisesAPanicOnTheCallersGoroutine(t *testing.T) {
	results := prefetch.Map(inputs, 2, func(int) int { panic("convert failed") })

	assert.PanicsWithValue(t, "convert failed", func() { _ = slices.Collect(results) })
}
