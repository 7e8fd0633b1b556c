// Package collection holds the slice operations that the standard library lacks.
package collection

// GroupBy groups items by key. The groups and their items keep the order of items.
func GroupBy[Item any, Key comparable](items []Item, getKey func(Item) Key) [][]Item {
	var groups [][]Item
	indexByKey := make(map[Key]int, len(items))
	for _, item := range items {
		key := getKey(item)
		index, exists := indexByKey[key]
		if !exists {
			index = len(groups)
			indexByKey[key], groups = index, append(groups, nil)
		}
		groups[index] = append(groups[index], item)
	}
	return groups
}
