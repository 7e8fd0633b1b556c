package importer

import (
	"slices"

	"zeemplan/server/internal/contract"
)

const (
	maxSampleRowCount     = 25
	maxNoticeExampleCount = 5
)

// buildContents describes what the batch holds, and what the user should know before confirming.
func buildContents(tables []*table, ignoredSheetNames []string, groups []rowGroup, records *batch) contract.ImportContents {
	contents := contract.ImportContents{
		ObjectCount: len(records.objects), OrderCount: len(records.orders), SeriesCount: len(records.series), VisitCount: records.visitCount,
		UnrecognizedColumns: []string{}, Notices: []contract.ImportNotice{}, SampleRows: []contract.ImportSampleRow{},
	}
	for _, source := range tables {
		for _, name := range source.listUnrecognizedColumns() {
			if !slices.Contains(contents.UnrecognizedColumns, name) {
				contents.UnrecognizedColumns = append(contents.UnrecognizedColumns, name)
			}
		}
	}
	for _, name := range ignoredSheetNames {
		addNotice(&contents, contract.ImportNoticeCodeIgnoredSheet, name)
	}
	for _, group := range groups {
		if len(contents.SampleRows) < maxSampleRowCount {
			contents.SampleRows = append(contents.SampleRows, buildSampleRow(group[0]))
		}
		for _, member := range group {
			contents.DependsOnVATChoice = contents.DependsOnVATChoice || member.work.dependsOnVATChoice
			if dateText := member.getText(columnStartDate); member.table.hasUnprovenOrder(dateText) {
				addNotice(&contents, contract.ImportNoticeCodeDayFirst, dateText)
			}
			for _, code := range member.work.notices {
				addNotice(&contents, code, group[0].relation.Name)
			}
		}
	}
	for _, name := range records.unknownEmployeeNames {
		addNotice(&contents, contract.ImportNoticeCodeUnknownEmployee, name)
	}
	for _, category := range records.categories {
		addNotice(&contents, contract.ImportNoticeCodeNewCategory, category.Name)
	}
	return contents
}

func addNotice(contents *contract.ImportContents, code contract.ImportNoticeCode, example string) {
	index := slices.IndexFunc(contents.Notices, func(notice contract.ImportNotice) bool { return notice.Code == code })
	if index < 0 {
		index = len(contents.Notices)
		contents.Notices = append(contents.Notices, contract.ImportNotice{Code: code})
	}
	notice := &contents.Notices[index]
	notice.Count++
	if len(notice.Examples) < maxNoticeExampleCount && !slices.Contains(notice.Examples, example) {
		notice.Examples = append(notice.Examples, example)
	}
}

func buildSampleRow(source *parsedRow) contract.ImportSampleRow {
	sample := contract.ImportSampleRow{Row: source.row.number, Name: source.relation.Name, Street: source.relation.Street}
	if order := source.work.order; order != nil {
		sample.AmountCents = &order.AmountCents
	}
	if series := source.work.series; series != nil {
		sample.Rule = &contract.RecurrenceRule{
			Recurrence: series.Recurrence, Interval: &series.Interval, StartDate: series.StartDate, EndDate: series.EndDate,
			Weekday: series.Weekday, WeekNumbers: &series.WeekNumbers, ExcludedWeekdays: &series.ExcludedWeekdays,
		}
	}
	return sample
}
