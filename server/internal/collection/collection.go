// Package collection holds the slice operations that the standard library lacks.
package collection

// GroupBy groups items by key. The groups and their items keep the order of items.
func GroupBy[Item any, Key comparable](items []Item, getKey func(Item) Key) [][]Item {
	var groups [][]Item
	indexByKey := map[Key]int{}
	for _, item := range items {
		key := getKey(item)
		if _, exists := indexByKey[key]; !exists {
			indexByKey[key] = len(groups)
			groups = append(groups, nil)
		}
		groups[indexByKey[key]] = append(groups[indexByKey[key]], item)
	}
	return groups
}
