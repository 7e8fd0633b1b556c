package api

import (
	"context"

	"zeemplan/server/internal/contract"
)

func (h handlers) GetMessageSettings(ctx context.Context, _ contract.GetMessageSettingsRequestObject) (contract.GetMessageSettingsResponseObject, error) {
	settings, err := h.Announcements.GetSettings(ctx, getActor(ctx))
	return contract.GetMessageSettings200JSONResponse(settings), err
}

func (h handlers) UpdateMessageSettings(ctx context.Context, request contract.UpdateMessageSettingsRequestObject) (contract.UpdateMessageSettingsResponseObject, error) {
	settings, err := h.Announcements.UpdateSettings(ctx, getActor(ctx), *request.Body)
	return contract.UpdateMessageSettings200JSONResponse(settings), err
}

func (h handlers) PreviewMessage(ctx context.Context, request contract.PreviewMessageRequestObject) (contract.PreviewMessageResponseObject, error) {
	preview, err := h.Announcements.PreviewMessage(ctx, getActor(ctx), *request.Body)
	return contract.PreviewMessage200JSONResponse(preview), err
}

func (h handlers) SendTestMessage(ctx context.Context, request contract.SendTestMessageRequestObject) (contract.SendTestMessageResponseObject, error) {
	return contract.SendTestMessage204Response{}, h.Announcements.SendTestMessage(ctx, getActor(ctx), *request.Body)
}

func (h handlers) ListAnnouncements(ctx context.Context, request contract.ListAnnouncementsRequestObject) (contract.ListAnnouncementsResponseObject, error) {
	announcements, err := h.Announcements.ListAnnouncements(ctx, getActor(ctx), request.Params)
	return contract.ListAnnouncements200JSONResponse(announcements), err
}

func (h handlers) RetryAnnouncement(ctx context.Context, request contract.RetryAnnouncementRequestObject) (contract.RetryAnnouncementResponseObject, error) {
	return contract.RetryAnnouncement204Response{}, h.Announcements.RetryAnnouncement(ctx, getActor(ctx), request.AnnouncementID)
}
