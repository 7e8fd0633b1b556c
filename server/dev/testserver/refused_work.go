package testserver

import "zeemplan/server/internal/contract"

// BuildRefusedWorkBody returns a report that assignment was done today at 09:10.
func BuildRefusedWorkBody(assignment contract.Assignment, overrides JSON) JSON {
	return MergeJSON(JSON{
		"assignmentId": assignment.ID, "relationName": assignment.RelationName, "address": assignment.Address,
		"doneAt": DefaultToday + "T08:10:00Z",
	}, overrides)
}

// CreateRefusedWork sends BuildRefusedWorkBody as the employee and returns the company's latest report.
func (c Company) CreateRefusedWork(assignment contract.Assignment, overrides JSON) contract.RefusedWork {
	c.Employee.Post("/refused-work", BuildRefusedWorkBody(assignment, overrides)).RequireSuccess()
	reports := Decode[contract.RefusedWorkList](c.Admin.Get("/refused-work")).Items
	return reports[len(reports)-1]
}
