package prefetch_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"zeemplan/server/internal/prefetch"
)

func TestIterate_KeepsTheOrder(t *testing.T) {
	expected := []int{3, 1, 4, 1, 5, 9, 2, 6}

	assert.Equal(t, expected, slices.Collect(prefetch.Iterate(slices.Values(expected), 2)))
}

func TestIterate_StopsTheSourceWhenTheConsumerBreaks(t *testing.T) {
	hasSourceReturned := false
	infiniteSource := func(yield func(int) bool) {
		for isRunning := true; isRunning; {
			isRunning = yield(1)
		}
		hasSourceReturned = true
	}

	for range prefetch.Iterate(infiniteSource, 2) {
		break
	}

	assert.True(t, hasSourceReturned)
}
