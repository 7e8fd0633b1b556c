package testserver

import (
	"github.com/stretchr/testify/require"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

// CreateAnnouncement plans work for a new customer tomorrow and returns its sent announcement.
func (c Company) CreateAnnouncement() contract.Announcement {
	customer := c.CreateCustomer(nil, nil)
	c.CreateSeries(customer, JSON{"startDate": calendar.GetToday(c.server.Clock).AddDays(1)})
	require.NoError(c.server.t, c.server.RunJob(c.server.t.Context(), "send-announcements"))
	return Decode[contract.AnnouncementList](c.Admin.Get("/announcements?relationId=" + customer.Relation.ID.String())).Items[0]
}
